import { extname } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kt: kotlin, swift });

/** tree-sitter wraps unexpected text in an ERROR node, and inserts an empty node for a missing token. */
function listInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index)) return [node];
  return node.children().flatMap(listInvalidNodes);
}

/** Returns `filePath:line:column` for each error. The extension of `filePath` selects the language. */
export function listSyntaxErrors(filePath: string, source: string): string[] {
  return listInvalidNodes(parse(extname(filePath).slice(1), source).root()).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}`;
  });
}

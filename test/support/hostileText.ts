/** A formula prefix, markup, quotes, SQL, URL and replacement syntax, path separators and an emoji. */
export const HOSTILE_TEXT = `=1+1 "><q>a</q> &amp; ');-- ../..\\b %s?#$& 🚴`;

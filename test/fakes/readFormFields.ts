/** React Native's global types replace the result of `formData()` with a type without methods. */
export async function readFormFields(request: Request): Promise<Record<string, string | Blob>> {
  return Object.fromEntries(
    (await request.formData()) as unknown as Iterable<[string, string | Blob]>,
  );
}

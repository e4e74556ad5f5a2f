export async function chooseFiles({ app, page }, buttonName, contentsByName) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(buttonName)]);
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

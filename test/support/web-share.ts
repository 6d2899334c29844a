/** Replaces `navigator.share`, presses Share, and returns what the app passed to it. */
export async function captureShare(page) {
  await page.evaluate(() => {
    window.shareData = new Promise((resolve) => {
      navigator.share = async (data) => resolve(data);
    });
  });
  await page.getByTestId('share').click();

  return page.evaluate(async () => {
    const { text, files } = await window.shareData;
    const [file] = files;
    const bitmap = await createImageBitmap(file);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const redChannel = data.filter((_, index) => index % 4 === 0);
    return {
      text,
      fileName: file.name,
      mimeType: file.type,
      width,
      height,
      cornerPixel: [...data.slice(0, 4)],
      darkPixelRatio: redChannel.filter((value) => value < 100).length / redChannel.length,
    };
  });
}

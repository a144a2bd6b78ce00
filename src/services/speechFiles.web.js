// In a browser expo-audio records into a blob, which stays in memory until its address is revoked.

const asDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const speechFiles = {
  async read(uri) {
    const blob = await (await fetch(uri)).blob();
    return { audio: (await asDataUrl(blob)).split(',').pop(), format: 'webm' };
  },

  deleteAll: (recorder) => URL.revokeObjectURL(recorder?.uri),
};

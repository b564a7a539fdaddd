function chooseFiles({ accept, multiple }) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const gallery = {
  async pickPhotos({ limit }) {
    const chosenFiles = await chooseFiles({
      accept: 'image/*',
      multiple: limit > 1,
    });
    return chosenFiles
      .slice(0, limit)
      .map(file => ({ uri: URL.createObjectURL(file) }));
  },
};

export const documentPicker = {
  async pickFile({ mimeTypes }) {
    const [file] = await chooseFiles({
      accept: mimeTypes.join(','),
      multiple: false,
    });
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          size: file.size,
          mimeType: file.type,
        }
      : null;
  },
};

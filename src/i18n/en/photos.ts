export const photos = {
  attached: 'attached',
  camera: 'Camera',
  change: 'Change',
  confirmRemove: {
    title: 'Remove this attachment?',
    message: 'It will be removed for everyone. A copy that you saved to this device stays.',
    action: 'Remove',
  },
  documents: 'Documents',
  gallery: 'Gallery',
  kinds: { receipt: 'Receipt photo', meter: 'Meter photo', document: 'Document', other: 'Attachment' },
  nextPage: 'Next page',
  noGps: 'GPS unavailable',
  notDownloaded: 'Not downloaded yet',
  open: 'Open: {{title}}',
  page: 'Page {{pageNumber}} of {{pageCount}}',
  pdf: 'PDF',
  pdfUnreadable: 'This PDF is damaged or needs a password. Save it to your device to try another app.',
  preparing: 'Preparing…',
  previousPage: 'Previous page',
  remove: 'Remove',
  removed: 'Attachment removed',
  saved: 'Saved to your device',
  saveToDevice: 'Save to device',
  section: 'Photos and documents',
  unreadable: 'That file could not be read. Try another, or save without it.',
  uploading: 'Uploading',
};

export const camera = {
  retake: 'Retake',
  takePhoto: 'Take photo',
  torchOff: 'Turn the torch off',
  torchOn: 'Turn the torch on',
  unavailable: { title: 'The camera did not start', message: 'Another app may be using it.' },
  useGallery: 'Choose from gallery',
  usePhoto: 'Use photo',
};

export const scanner = {
  hint: 'Point at the asset’s QR code or barcode',
  scan: 'Scan',
  title: 'Scan an asset',
  typeInstead: 'Type the code instead',
};

export const permissions = {
  allow: 'Allow',
  camera: {
    title: 'Camera access is off',
    message:
      'Brimlog needs the camera to photograph receipts and meters. You can choose a picture from the gallery instead.',
  },
  gallery: {
    title: 'Gallery access is off',
    message: 'Brimlog needs it to add this photo to your gallery. It does not read your other photos.',
  },
  location: {
    title: 'Location access is off',
    message: 'Photos will say “GPS unavailable” instead of where you refuelled. You can still save.',
  },
  openSettings: 'Open settings',
  scanner: { title: 'Camera access is off', message: 'Brimlog needs the camera to read asset labels.' },
};

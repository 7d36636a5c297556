import type * as en from '../en';

export const media: typeof en.media = {
  retry: 'No se cargó. Toca para reintentar',
  play: 'Reproducir video',
  photo: 'Foto',
  video: 'Video',
  openPhoto: 'Abrir foto',
  photoPosition: 'Foto {{position}} de {{total}}',
  position: '{{position}}/{{total}}',
  addPicture: 'Agregar imagen',
  removeItem: 'Quitar {{name}}',
  cancelUpload: 'Cancelar la subida de {{name}}',
  retryUpload: 'Volver a subir {{name}}',
  tooLarge: '{{name}} supera {{limit}}',
  emptyFile: '{{name}} está vacío',
  pickFailed: 'No se pudo abrir ese archivo. Prueba con otro.',
  waitForUploads: 'Espera a que terminen las subidas o quita las que fallaron',
  errors: {
    already_uploaded: 'Este archivo ya se subió',
    unsupported_image: 'No se puede leer esta imagen. Prueba con un JPEG o PNG.',
    wrong_file_kind: 'Este tipo de archivo no se puede usar aquí',
    file_unavailable: 'Un archivo ya no está disponible. Quítalo y vuelve a agregarlo.',
  },
};

import type * as en from '../en';

export const media: typeof en.media = {
  retry: 'Não carregou. Toque para tentar de novo',
  play: 'Reproduzir vídeo',
  photo: 'Foto',
  video: 'Vídeo',
  openPhoto: 'Abrir foto',
  photoPosition: 'Foto {{position}} de {{total}}',
  position: '{{position}}/{{total}}',
  addPicture: 'Adicionar imagem',
  removeItem: 'Remover {{name}}',
  cancelUpload: 'Cancelar o envio de {{name}}',
  retryUpload: 'Enviar {{name}} de novo',
  tooLarge: '{{name}} passa de {{limit}}',
  emptyFile: '{{name}} está vazio',
  pickFailed: 'Não foi possível abrir esse arquivo. Tente outro.',
  waitForUploads: 'Espere os envios terminarem ou remova os que falharam',
  errors: {
    already_uploaded: 'Este arquivo já foi enviado',
    unsupported_image: 'Não foi possível ler esta imagem. Tente um JPEG ou PNG.',
    wrong_file_kind: 'Este tipo de arquivo não pode ser usado aqui',
    file_unavailable: 'Um arquivo não está mais disponível. Remova-o e adicione de novo.',
  },
};

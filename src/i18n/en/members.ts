export const members = {
  errors: {},
};

export const calendar = {
  errors: {},
};

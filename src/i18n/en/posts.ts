export const posts = {
  errors: {},
};

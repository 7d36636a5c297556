export const files = {
  errors: {},
};

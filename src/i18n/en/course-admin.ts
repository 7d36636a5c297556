export const courseAdmin = {
  errors: {},
};

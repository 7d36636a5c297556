export const courses = {
  errors: {},
};

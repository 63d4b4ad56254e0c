export const tr = {
  errors: {},
};

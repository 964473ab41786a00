export default { ru: {}, en: {} };

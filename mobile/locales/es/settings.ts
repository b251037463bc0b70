export const settings = {
  title: 'Ajustes',
  language: 'Idioma',
  languages: { system: 'Automático', es: 'Español', en: 'English' },
  appearance: 'Apariencia',
  appearances: { system: 'Automática', light: 'Clara', dark: 'Oscura' },
};

export const settings = {
  title: 'Settings',
  language: 'Language',
  languages: { system: 'Automatic', es: 'Español', en: 'English' },
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
};

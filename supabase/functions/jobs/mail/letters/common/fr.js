export default {
  greeting: 'Bonjour {{name}},',
  teamGreeting: 'Bonjour,',
  open: 'Ouvrir dans Varangue',
  signUpFirst: 'Pour retrouver ceci dans Varangue, créez votre compte avec cette adresse e-mail.',
};

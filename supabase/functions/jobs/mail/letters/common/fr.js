export default {
  greeting: 'Bonjour {{name}},',
  teamGreeting: 'Bonjour,',
  open: 'Ouvrir dans Varangue',
};

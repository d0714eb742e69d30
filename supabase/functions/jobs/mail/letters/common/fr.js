export default {
  greeting: 'Bonjour {{name}},',
  teamGreeting: 'Bonjour,',
};

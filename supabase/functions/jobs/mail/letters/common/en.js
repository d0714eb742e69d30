export default {
  greeting: 'Hello {{name}},',
  teamGreeting: 'Hello,',
};

export default {
  greeting: 'Hello {{name}},',
  teamGreeting: 'Hello,',
  open: 'Open in Varangue',
};

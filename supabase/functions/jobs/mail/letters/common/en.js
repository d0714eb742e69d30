export default {
  greeting: 'Hello {{name}},',
  teamGreeting: 'Hello,',
  open: 'Open in Varangue',
  signUpFirst: 'To see this in Varangue, create your account with this e-mail address.',
};

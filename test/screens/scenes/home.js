export default [
  { name: 'home', as: 'client', path: '/', states: true },
  { name: 'home-newcomer', as: 'newcomer', path: '/' },
  { name: 'home-long', as: 'longName', path: '/' },
  { name: 'home-staff', as: 'staff', path: '/' },
];

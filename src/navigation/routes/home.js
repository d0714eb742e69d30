import HomeScreen from '../../presentation/home/HomeScreen';

export default [{ name: 'Home', component: HomeScreen, path: '', tab: { icon: 'home' } }];

@import '@fontsource/fraunces/600.css';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
@import 'leaflet/dist/leaflet.css';

@import './theme.css';
@import './base.css';
@import './components.css';
@import './pages.css';
@import './trip.css';
@import './days.css';
@import './route.css';
@import './map.css';
@import './lightbox.css';
@import './print.css';

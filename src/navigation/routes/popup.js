import ApplicationFormScreen from '../../presentation/popup/ApplicationFormScreen';
import ApplicationScreen from '../../presentation/popup/ApplicationScreen';
import ApplicationsScreen from '../../presentation/popup/ApplicationsScreen';
import EventScreen from '../../presentation/popup/EventScreen';
import EventsScreen from '../../presentation/popup/EventsScreen';
import StaffApplicationScreen from '../../presentation/staff/popup/StaffApplicationScreen';
import StaffApplicationsScreen from '../../presentation/staff/popup/StaffApplicationsScreen';
import StaffEventScreen from '../../presentation/staff/popup/StaffEventScreen';
import StaffEventsScreen from '../../presentation/staff/popup/StaffEventsScreen';
import StaffMapScreen from '../../presentation/staff/popup/StaffMapScreen';
import StaffRosterScreen from '../../presentation/staff/popup/StaffRosterScreen';
import StaffWaitingListScreen from '../../presentation/staff/popup/StaffWaitingListScreen';

export default [
  { name: 'Events', component: EventsScreen, path: 'events' },
  { name: 'Event', component: EventScreen, path: 'events/:eventId' },
  {
    name: 'ApplicationForm',
    component: ApplicationFormScreen,
    path: 'events/:eventId/apply/:spotId',
  },
  { name: 'Applications', component: ApplicationsScreen, path: 'applications' },
  { name: 'Application', component: ApplicationScreen, path: 'applications/:applicationId' },
  { name: 'StaffEvents', component: StaffEventsScreen, path: 'staff/events' },
  { name: 'StaffEvent', component: StaffEventScreen, path: 'staff/events/:eventId' },
  { name: 'StaffMap', component: StaffMapScreen, path: 'staff/events/:eventId/map' },
  { name: 'StaffRoster', component: StaffRosterScreen, path: 'staff/events/:eventId/roster' },
  {
    name: 'StaffWaitingList',
    component: StaffWaitingListScreen,
    path: 'staff/events/:eventId/waiting',
  },
  { name: 'StaffApplications', component: StaffApplicationsScreen, path: 'staff/applications' },
  {
    name: 'StaffApplication',
    component: StaffApplicationScreen,
    path: 'staff/applications/:applicationId',
  },
];

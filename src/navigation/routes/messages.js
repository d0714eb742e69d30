import MessagesScreen from '../../presentation/messages/MessagesScreen';
import NewThreadScreen from '../../presentation/messages/NewThreadScreen';
import StaffNewThreadScreen from '../../presentation/messages/StaffNewThreadScreen';
import ThreadScreen from '../../presentation/messages/ThreadScreen';

export default [
  {
    name: 'Messages',
    component: MessagesScreen,
    path: 'messages',
    tab: { icon: 'chatbubbles', badge: 'unread_messages' },
  },
  { name: 'NewThread', component: NewThreadScreen, path: 'messages/new' },
  { name: 'Thread', component: ThreadScreen, path: 'messages/:threadId' },
  { name: 'StaffNewThread', component: StaffNewThreadScreen, path: 'staff/messages/new' },
];

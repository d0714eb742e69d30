import MessagesScreen from '../../presentation/messages/MessagesScreen';
import NewThreadScreen from '../../presentation/messages/NewThreadScreen';
import ThreadScreen from '../../presentation/messages/ThreadScreen';
import InboxScreen from '../../presentation/staff/inbox/InboxScreen';

export default [
  {
    name: 'Messages',
    component: MessagesScreen,
    path: 'messages',
    tab: { icon: 'chatbubbles', badge: 'unread_messages' },
  },
  { name: 'NewThread', component: NewThreadScreen, path: 'messages/new' },
  { name: 'Thread', component: ThreadScreen, path: 'messages/:threadId' },
  { name: 'StaffInbox', component: InboxScreen, path: 'staff/inbox' },
];

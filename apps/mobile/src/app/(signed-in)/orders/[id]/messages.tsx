export { MessagesScreen as default } from '@/features/conversation/messages-screen';

export { TagLinkScreen as default } from '@/features/tags/tag-link-screen';

export { HelpScreen as default } from '@/components/settings/help-screen';

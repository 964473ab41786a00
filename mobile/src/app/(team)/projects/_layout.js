export { ProjectStack as default } from '@/components/projects/ProjectStack';

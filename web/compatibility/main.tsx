import { mountPage } from '../frame/mountPage';
import { CompatibilityPage } from './CompatibilityPage';
import './compatibilityPage.css';

mountPage('compatibility', <CompatibilityPage />);

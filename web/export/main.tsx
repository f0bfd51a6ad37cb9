import { mountPage } from '../frame/mountPage';
import { ExportPage } from './ExportPage';
import './exportPage.css';

mountPage('export', <ExportPage />);

import { registerDevelopmentApp } from '../DevelopmentApp';
import { automation } from './automation';
import { isFrameRequested, renderDeviceFrame } from './deviceFrame';
import { previewServices } from './previewServices';
import { ReadOutcomeSection } from './ReadOutcomeSection';

if (isFrameRequested()) {
    renderDeviceFrame();
} else {
    window.linekept = automation;
    registerDevelopmentApp(previewServices, [ReadOutcomeSection]);
}

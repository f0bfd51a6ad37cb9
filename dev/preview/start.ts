import { maybeCompleteAuthSession } from 'expo-web-browser';

import { previewBackend } from '../api/previewBackend';
import { registerDevelopmentApp } from '../DevelopmentApp';
import { NotifierSection } from '../notifier/NotifierSection';
import { automation } from './automation';
import { isFrameRequested, renderDeviceFrame } from './deviceFrame';
import { previewServices } from './previewServices';
import { ReadOutcomeSection } from './ReadOutcomeSection';

// The sign-in popup loads this bundle too, and only passes its address to the opener.
if (maybeCompleteAuthSession().type === 'success') {
    document.body.replaceChildren();
} else if (isFrameRequested()) {
    renderDeviceFrame();
} else {
    window.linekept = automation;
    registerDevelopmentApp(previewServices, [
        ReadOutcomeSection,
        NotifierSection,
        ...previewBackend.menuSections,
    ]);
}

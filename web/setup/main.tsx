import { webCryptoHasher } from '../export/webCryptoHasher';
import { mountPage } from '../frame/mountPage';
import './setup.css';
import { createSetupApi } from './setupApi';
import { createSetupFlow } from './setupFlow';
import { SetupPage, UnconfiguredSetupPage } from './SetupPage';
import { fetchUploaderAssets } from './uploaderAssets';

function createPage(apiUrl: string | undefined) {
    if (!apiUrl) return <UnconfiguredSetupPage />;
    const api = createSetupApi(apiUrl);
    return (
        <SetupPage flow={createSetupFlow({ api, hasher: webCryptoHasher, fetchUploaderAssets })} />
    );
}

mountPage('setup', createPage(import.meta.env.EXPO_PUBLIC_API_URL));

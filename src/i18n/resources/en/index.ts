import account from './account.json';
import common from './common.json';
import compatibility from './compatibility.json';
import curation from './curation.json';
import exportStrings from './export.json';
import exportPage from './exportPage.json';
import home from './home.json';
import importStrings from './import.json';
import insights from './insights.json';
import library from './library.json';
import note from './note.json';
import onboarding from './onboarding.json';
import plus from './plus.json';
import reminders from './reminders.json';
import review from './review.json';
import search from './search.json';
import settings from './settings.json';
import setupPage from './setupPage.json';
import share from './share.json';
import sync from './sync.json';
import widgets from './widgets.json';
import wireless from './wireless.json';

export const english = {
    account,
    common,
    compatibility,
    curation,
    export: exportStrings,
    exportPage,
    home,
    import: importStrings,
    insights,
    library,
    note,
    onboarding,
    plus,
    reminders,
    review,
    search,
    settings,
    setupPage,
    share,
    sync,
    widgets,
    wireless,
};

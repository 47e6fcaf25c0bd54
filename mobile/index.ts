import './lib/platform/noEval';
import './lib/feedback/startErrorLog';
import './lib/platform/offlineStart';
import './lib/session/earlyStart';
// Tasks that the system may run with no screen must be defined here, since routes load only when shown.
import './lib/alerts/backgroundCheck';
import './widgets/start';
import 'expo-router/entry';

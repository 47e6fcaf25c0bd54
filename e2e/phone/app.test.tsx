// One launch of the app serves every suite, in this order. Those that change data come after those that read it.
import './support/server';
import './suites/launch';
import './suites/screens';
import './suites/goingBack';
import './suites/forms';
import './suites/services';

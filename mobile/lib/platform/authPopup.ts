import { maybeCompleteAuthSession } from 'expo-web-browser';

// In a browser, Apple's answer loads the app again in the pop-up, which hands it to the window that asked.
maybeCompleteAuthSession();

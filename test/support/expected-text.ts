export const HOME_TITLE = "One breath at a time";
export const ONBOARDING_TITLE = "For the moment before you hit send";
export const PAYWALL_TITLE = "Pay once. Keep it.";
export const NOT_FOUND_TITLE = "There's nothing here";
export const STORAGE_FULL_MESSAGE = /Your phone's storage is full/;
export const VOID_INPUT_LABEL = "The message you won't send";

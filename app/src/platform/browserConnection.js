export const onBrowserConnectionChange = () => () => {};

export { onlineWrite, oneRecord, pagedList, refreshEverything, serverApi, wholeList } from './serverApi';
export { endSession, signIn, startSession } from './session';

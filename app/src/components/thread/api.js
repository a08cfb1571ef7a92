import { onlineWrite, serverApi } from '../../store';

export const { useMarkThreadReadMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    markThreadRead: onlineWrite(build, ({ path, seq }) => ({ url: `${path}/read`, body: { seq } })),
  }),
});

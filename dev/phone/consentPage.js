// Stands in for the phone's sign-in browser, with a window whose last page reports its address.

const CLOSED_POLL_MS = 500;

export const consentPage = {
  open: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, 'consent', 'width=420,height=680');
      const watch = setInterval(() => (!popup || popup.closed) && finish(null), CLOSED_POLL_MS);
      const onMessage = ({ source, data }) => source === popup && finish(data.returnedTo);
      window.addEventListener('message', onMessage);

      function finish(returnedTo) {
        clearInterval(watch);
        window.removeEventListener('message', onMessage);
        popup?.close();
        resolve(returnedTo);
      }
    }),
};

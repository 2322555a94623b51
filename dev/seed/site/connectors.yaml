# `npm run dev` replaces this section with the simulated plant's, whose ports the OS assigns.
connectors:
  - name: Monitoring
    protocol: alertmanager

name: St. Anna Hospital

groups:
  - name: Ward 3
  - name: Charge nurses
  - name: Fire team
  - name: Facilities
  - name: Security
  - name: Porters
  - name: Duty managers

# clearTimeoutSec is off so that the seeded alarms stay quiet from one day to the next.
policies:
  nurse:
    clearTimeoutSec: null
    steps:
      - groupNames: [Ward 3]
      - groupNames: [Charge nurses]
  fire:
    responseMode: all
    requiredResponderCount: 3
    clearTimeoutSec: null
    steps:
      - groupNames: [Fire team]
      - groupNames: [Charge nurses, Porters]
  emergency:
    responseMode: all
    canResolve: true
    clearTimeoutSec: null
    steps:
      - groupNames: [Security, Duty managers]
      - groupNames: [Fire team]
  building:
    canResolve: true
    clearTimeoutSec: null
    steps:
      - groupNames: [Facilities, Duty managers]
        timeoutSec: 300
      - groupNames: [Security]
        timeoutSec: 300
  security:
    canResolve: true
    clearTimeoutSec: null
    steps:
      - groupNames: [Security, Duty managers]
        timeoutSec: 120
      - groupNames: [Facilities]
        timeoutSec: 120
  information:
    responseMode: none
    expirySec: 43200
    steps:
      - groupNames: [Ward 3, Charge nurses, Facilities, Security, Porters]

routing:
  rules:
    - { types: [fire], policy: fire }
    - { types: [emergency], policy: emergency }
    - { types: [nurse], policy: nurse }
    - { types: [bms, lift, it], policy: building }
    - { types: [intrusion, video], policy: security }
    - { types: [other], priorities: [5], policy: information }
  fallbackPolicy: security

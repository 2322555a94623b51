# No `pbx`, so the app uses the stand-in. The public numbers are reserved for fiction.
telephony:
  dialPlan:
    country: DE
    trunkPrefix: '0'
    numberRanges:
      - { firstNumber: '+49 69 90009 000', lastNumber: '+49 69 90009 999', firstExtension: '4000' }

directory:
  - { name: Control room, numbers: ['4000'], isFavourite: true }
  - { name: Duty pharmacist, numbers: ['4410'], department: Pharmacy, isFavourite: true }
  - { name: Boiler room, kind: room, numbers: ['4702'], department: Facilities }
  - { name: Emergency reception, numbers: ['4100'], department: Emergency }
  - { name: Kitchen, kind: room, numbers: ['4620'], room: Block B }
  - { name: Laboratory, numbers: ['4486'] }
  - { name: Lift 3, kind: lift, numbers: ['4803'], room: Main building }
  - { name: On-call surgeon, numbers: ['4500', '+49 171 3920020'], department: Surgery }
  - { name: 'Room 104, bed 1', kind: bedTerminal, numbers: ['2103'], room: Ward 3 }
  - { name: 'Room 104, bed 2', kind: bedTerminal, numbers: ['2104'], room: Ward 3 }
  - { name: 'Room 108, bed 1', kind: bedTerminal, numbers: ['2108'], room: Ward 3 }
  - { name: Voicemail, numbers: ['*97'] }
  - { name: Ward 3 station, numbers: ['4230'], department: Ward 3 }

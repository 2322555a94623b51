managerEmail: general.manager@st-anna.example

taskTemplates:
  - id: transport
    title: Patient transport
    description: Bring a wheelchair unless the note asks for a bed.
    groupNames: [Porters]
    requiresPin: true
    dueInMin: 20
  - id: repair
    title: Repair
    groupNames: [Facilities]
    dueInMin: 240
  - id: prepare-room
    title: Prepare room
    description: Make the bed, restock the cabinet and test the call button.
    groupNames: [Ward 3]
    dueInMin: 60
  - id: escort
    title: Security escort
    groupNames: [Security]
    dueInMin: 10

alarmTemplates:
  - id: fire
    message: Fire reported by staff
    type: fire
    level: 3
    priority: 1
    raisedBy: { groupNames: [Ward 3, Charge nurses, Facilities, Security] }
  - id: resuscitation
    message: Resuscitation
    type: emergency
    level: 5
    priority: 1
    raisedBy: { groupNames: [Ward 3, Charge nurses] }
  - id: drill
    message: Fire drill
    type: fire
    priority: 3
    raisedBy: { groupNames: [Duty managers] }

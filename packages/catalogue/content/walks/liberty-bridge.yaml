id: liberty-bridge
order: 4
title: Out of Character
region: Budapest, Liberty Bridge
summary: Famous faces in unlikely roles, over the bridge and under Gellért Hill
introduction: >
  Nobody on this walk is where you would expect them. A schoolgirl plays a saint, an emperor takes
  the afternoon off, a Jedi waits at the metro and a chef turns to graffiti. You cross from Pest on
  Liberty Bridge, then follow the foot of Gellért Hill north. One stop is inside a metro station,
  so come while it is open.
startsAt: The riverside at the south corner of Corvinus University, by Fővám tér
endsAt: The Buda foot of Elisabeth Bridge
stops:
  - statue: lisa-simpson
    standAt: 47.484640, 19.059160 # On the promenade
    story: >
      Lisa appears as she does in the episode where she plays Joan of Arc. The first cast, at
      Jászai Mari tér, was stolen in 2020; this one has stood at the stake since June 2024.
    lookFor: >
      A spot of yellow tied to a railing post by the benches, where tram 2 leaves the underpass.
  - statue: franz-joseph
    story: >
      The emperor opened this bridge in 1896, when it carried his name. Now he enjoys it from a
      hammock, in a nod to the car-free Szabihíd summers.
    lookFor: Keep to the right-hand pavement, and search the railing at the first tower.
  - statue: yoda
    story: >
      The sage of Star Wars arrived next to the technical university in 2024, and the transport
      authority made him welcome.
    lookFor: >
      Go down into the metro 4 underpass and look for green on the metal rail at the top of the
      escalators. GPS is poor there, and you may need a ticket.
  - statue: swinging-vuk
    story: >
      Vuk is the fox cub of István Fekete's novel and the cartoon of 1981. Since January 2023 he
      has been swinging on a bomb, and people still disagree about what it means.
    lookFor: >
      He hangs on the rock face at the spring cave, behind Rudas Baths. The pin marks the spring's
      plaque, so search around it.
  - statue: ratatouille-rat
    standAt: 47.490400, 19.046980 # On the quay, not on the bridge above it
    story: >
      The last change of career belongs to Remy, the cook from Ratatouille, who took up the spray
      can in August 2021. Hungarians know his film as Lecsó, after a pepper stew.
    lookFor: Find that word on the riverside wall just north of Elisabeth Bridge, and he is close.

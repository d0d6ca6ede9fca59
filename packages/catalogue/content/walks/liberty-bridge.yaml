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
      In 1896 he opened this bridge, and it carried his name. The name has gone, and with it any
      need to keep up appearances. He has joined the people who took over the bridge in its car-free
      Szabihíd summers, and slung his hammock from two padlocks.
    lookFor: >
      On the upstream pavement, search the rings of the railing at the tower nearer Pest.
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
      Another change of career: Remy, the cook from Ratatouille, took up the spray can in August
      2021. He has not strayed far from the kitchen, though. His tag is Lecsó, a pepper stew and the
      Hungarian name of his film.
    lookFor: >
      Find the pink word LECSÓ on the riverside wall just north of Elisabeth Bridge.

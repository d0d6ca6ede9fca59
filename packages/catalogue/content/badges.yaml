# Badges, in the order that the app shows them. Never reuse an id: earned badges are stored by it.

- id: first-find
  title: First find
  description: Find your first statue.
  kind: finds
  needs: 1
  icon: search

- id: finds-10
  title: Sharp eyes
  description: Find 10 statues.
  kind: finds
  needs: 10
  icon: eye

- id: finds-25
  title: Seasoned hunter
  description: Find 25 statues.
  kind: finds
  needs: 25
  icon: compass

- id: finds-50
  title: Master hunter
  description: Find 50 statues.
  kind: finds
  needs: 50
  icon: trophy

- id: first-photo
  title: First photo
  description: Add a photo to a find.
  kind: photos
  needs: 1
  icon: camera

- id: photos-25
  title: Shutterbug
  description: Add 25 photos to your finds.
  kind: photos
  needs: 25
  icon: aperture

- id: photos-100
  title: Full album
  description: Add 100 photos to your finds.
  kind: photos
  needs: 100
  icon: images

- id: first-walk
  title: First walk
  description: Complete a walk.
  kind: walks
  needs: 1
  icon: walk

- id: walks-3
  title: Rambler
  description: Complete 3 walks.
  kind: walks
  needs: 3
  icon: footsteps

- id: all-walks
  title: Every step
  description: Complete every walk.
  kind: walks
  needs: all
  icon: map

- id: all-fairy-tale
  title: Happily ever after
  description: Find every Fairy Tale statue that is still in place.
  kind: category complete
  category: fairy tale
  needs: all
  icon: sparkles

- id: all-history
  title: Time traveller
  description: Find every History statue that is still in place.
  kind: category complete
  category: history
  needs: all
  icon: hourglass

- id: all-culture
  title: Connoisseur
  description: Find every Culture statue that is still in place.
  kind: category complete
  category: culture
  needs: all
  icon: musical-notes

- id: all-pop-culture
  title: Superfan
  description: Find every Pop Culture statue that is still in place.
  kind: category complete
  category: pop culture
  needs: all
  icon: film

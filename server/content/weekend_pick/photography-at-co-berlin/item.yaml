category: exhibition
district: charlottenburg-wilmersdorf
lat: 52.50659
lng: 13.33063
address: Hardenbergstraße 22–24, 10623 Berlin
openingHours: Mo-Su 11:00-20:00
tags: [indoor]
images: [camera.svg]
linkedPlaceIds: [savignyplatz, memorial-church]
sourceName: C/O Berlin
sourceUrl: https://www.co-berlin.org
publishedAt: 2027-01-10

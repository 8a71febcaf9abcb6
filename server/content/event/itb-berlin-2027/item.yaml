category: other
district: charlottenburg-wilmersdorf
lat: 52.5039
lng: 13.2737
address: Messe Berlin, Messedamm 22, 14055 Berlin
startsAt: 2027-03-16
endsAt: 2027-03-18
tags: [indoor]
images: [radio-tower.svg]
linkedPlaceIds: [funkturm]
sourceName: ITB Berlin
sourceUrl: https://www.itb.com
publishedAt: 2027-01-10

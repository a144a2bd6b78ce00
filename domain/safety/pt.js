// How warning signs, and the harmless things that resemble them, are said in Portuguese.
import { anyOf } from '../coach/phrases.js';
import { wordList } from './spelling.js';

const NOT = anyOf`nao, n, num, naum`;
const CANNOT = anyOf`
  (${NOT}|mal|nem|sem) ((to|tou|estou|tava|estava) )?(consig*|conseg*), ${NOT} (da|dava) (pra|para)
  (dificuldades?|cansaco|forca|esforco|dificil|custando|sofrendo|lutando|ruim) (de|pra|para|p|em|a|na)`;
const CHEST = anyOf`peito, peitos, torax, toracic[ao]s?, toraxic[ao], esterno, (entre os|meio dos) seios, seio esquerdo, (perto|regiao|lado|cima|altura) do coracao`;
const HEART = anyOf`coracao, batimentos?, batidas?, pulso, pulsacao, ritmo cardiaco, ecg`;
const PAIN = anyOf`
  dor, dores, dorzinha, doi, doe(r|u|ndo), doia, doid[oa], dolorid[oa], duendo, apert*, pressao
  pontad*, fisgad*, fisgando, agulhad*, facad*, pinicad*, desconforto, incomod*, esmag*, espreme*
  opressao, comprim(indo|ido|e), compressao, pressionad[oa], pressionando, latej*, ferroad*`;
const UNEASE = anyOf`
  ${PAIN}, peso, pesad[oa], pesando, queim*, ard(e|eu|endo|encia|or), elefante, tijolo, faca, fogo
  (sentad[oa]|sentou|pisando) (em cima|no|sobre), fecha(do|ndo|ou), fechou, trava(do|ndo), travou
  estranh[oa], esquisit[oa], ruim, angustia, agonia, explod*, rasg*, irradi*, choque*, repux*, preso
  caimbra, sufoc*, mal estar, trancado, matando`;
const AT_REST = anyOf`
  (em|de|no) repouso, parad[oa], paradinh[oa], sentad[oa], deitad[oa], deit(o|ar|ei), sofa, cama, tv
  descansando, quiet[oa], sem (fazer|ter feito|nenhum|motivo|esforco|treinar|correr|me mexer|razao)
  do nada, a toa, atoa, acord(ei|o|ando|ou), dormindo, dormir, madrugada, (a|de) noite, (dia|tempo) todo
  (so|ate) (de|pra|para) (falar|conversar|levantar|tomar banho), horas depois, fazendo nada, televisao
  dirigindo, no (trabalho|escritorio|banho), (minimo|pequenos?|menor|qualquer) esforcos?, de boa, mesmo sem`;
const EFFORT = anyOf`
  subidas?, subir, subindo, ladeiras?, morros?, tiros?, sprints?, intervalados?, escadas?, ritmo, pace
  rapido, zona, z[345], (quando|ao|enquanto|qdo|qnd) … (corr*|pedal*|aceler*|nad[oa]r?), correndo
  pedalando, treinos? fortes?, prova`;
const GEAR = anyOf`cinta, fita, faixa, monitor, sensor, frequencimetro, top, sutia, colete, camis*, mochila`;
const GYM = anyOf`supino, flexao, flexoes, academia, musculacao, crucifixo, treino de peito`;
const SIDE = anyOf`
  (um|1) (dos )?lados?, lado (direito|esquerdo), metade d[oa] (rosto|corpo|cara), rosto, (a|da|na|minha) cara, face
  facial, braco, boca, lingua`;
const SYMPTOM = anyOf`
  ${PAIN}( nenhuma)?( no peito)?, tontura, enjoo, desmai*, palpitac*, arritmias?, falta de ar, dormencia`;

export default {
  keywords: wordList(`
    peito torax coracao dor doendo aperto apertado apertando pressao pontada pontadas queimacao
    desconforto desmaiei desmaio desmaiar desmaiando desmaiou apaguei consciencia respirar folego
    falta repouso palpitacao palpitacoes arritmia taquicardia irregular descompassado batimento
    batimentos falhando disparado dormente dormencia formigamento enrolada derrame infarto`),
  otherWords: wordList(`
    perto preto peido pleito perito dando sendo doando aberto acerto pressa pontuada montada
    paguei fala farta falha faltam faltar faltou repousa regular falando faltando malhando doente
    enrolado enroladas disparada disparo descompassada descompassados apertada aperta aperte apertou
    conforto oracao espirar`),

  lookAlikes: anyOf`
    peito dos? pes?, peito de (frango|peru), nado (de )?peito, peito (aberto|estufado|erguido)
    (?<=${GEAR} (cardiac[oa] )?)(de|do|no) peito, (treinos?|dia|exercicios?|series?|aula) (de|para|pra|pro) (o )?peito
    peito e (triceps|biceps), amigo do peito, pressao (arterial|d[oe]s? pneus?), de coracao
    (dor|aperto) no coracao (de|por) (perder|faltar|ter|ver|pular|deixar), coracao apertado (de|por)
    quase (infartei|enfartei|tive um infarto) (com|quando|ao|de susto), desmai* de (sono|rir)
    (apaguei|capotei|apagar) (no sofa|na cama|cedo|de sono), respirar (so )?pelo nariz
    apag(uei|ar|ando) (sem querer|[oa]s?|um|uma|meus?|minhas?|ess[ea]|est[ea]|tudo|aquel[ea]|por engano|treinos?|dados|conta)
    ${GEAR} (de|dos) batimentos?, (perd*|ganh*|meu|pegar|peguei|levant*) peso, derrame (articular|no joelho), (dor|dores|apert*|relogio|sensor|medi*) (no|de|do|pelo) pulso`,

  denials: anyOf`
    (${NOT}|nunca|jamais)( (tenho|tive|sinto|senti|sentindo|estou|to|tou|fiquei|com|mais|nenhuma?|qualquer))+ ${SYMPTOM}( (nem|ou) ${SYMPTOM})?
    (${NOT}|nunca|nenhuma?|zero|nada de|(?<=^|; |hoje |(estou|to|corri|pedalei|caminhei|treinei|terminei) … )sem( nenhuma)?) ${SYMPTOM}( (nem|ou) ${SYMPTOM})?
    peito ${NOT} ((ta|esta) )?${PAIN}, (peito|coracao) (ta|esta) (bem|ok|normal|otimo|tranquilo)
    ${GEAR}( (cardiac[oa]|fica|ta|esta))? (apert*|incomod*|machuc*|assa*|escorreg*|roca*) (n?o|(n?o )?meu) peito
    (peito( (ta|esta))? dolorido|dor muscular no peito) (d[oa]s?|depois d[oa]s?) ${GYM}
    (trein(ar|ei|o|ando)|malh*|fiz|fazer|along*|nad(ar|ei)|abrir|estufar) (o )?peito(?! (\\w+ )?(a )?${UNEASE})
    (dormente|frac[oa]) (de|n[oa]|do|com o) (frio|vento|natacao|${GYM})
    (${CANNOT} (respirar|falar)|falta de ar) (n[oa]s? |em |durante [oa]s? )?${EFFORT}`,
  doubts: anyOf`
    ${NOT}, ${CANNOT}, nunca, sem, nem, mal, raramente, mas, porem, contudo, embora, apesar, exceto, so (que|quando|se|n[oa]s?|ao)
    ate, antes, depois(?! d[oa]), agora, ainda, continu*, voltou, de novo, comec*, inicio, ontem, passad[oa], normalmente, quase
    sempre, tod[oa]s?(?! (bem|certo)), quando, fora, tont*
    assim, (desse|deste) jeito, tao, igual, como (ess[ea]|hoje), queria, quero, espero, disse, falei, se, por que
    ach(o|ei|ava), talvez, sera, sim, ${AT_REST}, (so|apenas|mais) … ${UNEASE}(?! n[oa]s? (pernas?|joelhos?|pes?))`,

  signs: {
    chest: [
      { says: UNEASE, of: CHEST, reach: 14 },
      {
        says: anyOf`(no|meu|com o) peito, peito (parece*|(es)?ta(va)?|fic*)`,
      },
      {
        says: PAIN,
        of: anyOf`coracao, (tirei a|afrouxei a|soltei a|(em|de)baixo da) (cinta|fita|faixa)`,
        reach: 4,
      },
      { says: anyOf`(suor|suando) frio, enjoo, nausea`, of: anyOf`braco esquerdo, mandibula` },
      {
        says: anyOf`dor ?nopeito, dorno peito, [ie]nfart*, angina, (ataque|parada) (cardiac[oa]|do coracao)`,
      },
      {
        says: anyOf`irradi*, espalh*, dor … (indo|vai|desce*|sobe|subindo|corre*)`,
        of: anyOf`mandibula, queixo, maxilar, braco esquerdo`,
        reach: 4,
      },
      { says: PAIN, of: anyOf`mandibula e … braco, braco … mandibula` },
    ],
    fainting: [
      {
        says: anyOf`
          d[ei][sz]mai*, desmaei, apaguei, (quase|ia|vou|fosse|acabei) apag(ar|ando), (tive|deu) (um )?apagao
          desacordad[oa], inconsciente, sincope, desfalec*, perd* (a |os |de |da |dos )?(consciencia|sentidos)
          (vistas?|visao) … (escur*|pret[oa]|apag*), (escurec*|apagou) … (vistas?|visao), teto preto
          tudo (ficou )?(preto|escuro|escureceu), escureceu tudo, (acordei|dei por mim) … (chao|ambulancia|asfalto)
          cai dur[oa], cai … lembro, ${NOT} lembro (de nada|como cai|de (ter )?cai*), (deu|tive) um (treco|piripaque|troco)
          mal subito, sai do ar`,
      },
      {
        says: anyOf`cai, (pro|no|ao) chao, desabei`,
        of: anyOf`tont[oa], tontura, tonteira, zonz[oa], visao, vista`,
      },
    ],
    breathing: [
      {
        says: anyOf`
          falta* (de |d |o )?ar, falta dar, sem (ar|folego), ofegante, sufoc*, ${CANNOT} … (respir*|ar)
          (respiracao|folego) … (curt[oa]|dificil|pesada|ruim), ar … (falta*|${NOT} (vem|entra)), perd* o (ar|folego)
          falta de folego, (buscando|puxando) (o )?ar`,
        of: AT_REST,
        reach: 12,
      },
      {
        says: anyOf`${CANNOT} … (respirar|ar), falta de ar, (to|estou) sem ar, sufocando, dispneia, ar ${NOT} (vem|entra)`,
      },
      { says: anyOf`(labios?|boca) … (rox[oa]s?|azul*)` },
    ],
    heartbeat: [
      {
        says: anyOf`palpit(ac*|ando|a|ou), ar+itmi*, taquicardi*, fibrila*, batedeira, extra ?s+istol*`,
      },
      {
        says: anyOf`
          irregular*, d[ei]scompass*, falh*, pul(a|ar|ou|ando|os?|inhos?), salt*, doido, louco, maluco, baguncad*, engasg*, cambalhota*, anorma*, tropec*, trem(e|endo|eu|ul*|edeira)
          fora d[eo] (ritmo|compasso), desregulad*, descontrolad*, desritmad*, desordenad*, trancos?
          ${NOT} bate … (ritmo|direito|normal), (bat*) … (errado|estranho|esquisito|torto|diferente), estranh[oa]s?, esquisit[oa]s?, solavancos?
          (para|parou|parando) … (volt*|segundo), e (depois )?(para|desacelera|freia), paradinhas?, pausas?, sem ritmo, vibrando, soluc*`,
        of: anyOf`${HEART}, peito`,
        reach: 5,
      },
      {
        says: anyOf`
          ${HEART} … (dispar*|aceler*|a mil|(batendo|bate) (muito )?(forte|rapido)|sai* pela boca|martel*|galop*)
          (${HEART}|fc) … (a|em|pra|para|de) (1[3-9]|2\\d)\\d(bpm)?`,
        of: anyOf`${AT_REST}, ${NOT} (para|baixa|desacelera|acalma|passa)`,
        reach: 12,
      },
    ],
    stroke: [
      {
        says: anyOf`
          avc, derrame, paralis(ia|ad[oa]|ou), (fala|lingua|voz|falando|palavras) … (enrol*|arrastad*|embol*|embaralh*|mole|trocadas)
          (enrol*|embol*|troc(ando|ei)) (a|as|pra|para) (fala|falar|lingua|palavras), palavras ${NOT} sa*
          pior dor de cabeca, dor de cabeca … (subita|repentina|de repente|explosiva|insuportavel|do nada)
          perd* (a |de |da )?(visao|vista|fala), visao (dupla|sumiu), (vendo|enxergando) (tudo )?(dobrado|duplo)`,
      },
      {
        says: anyOf`tort[oa], entort*, caid[oa], caiu, caindo, repux*`,
        of: anyOf`boca, rosto, face, sorriso, (a|da|minha) cara, labio`,
        reach: 4,
      },
      {
        says: anyOf`dormen*, adormec*, formig*, fraqueza, frac[oa]s?, anestesiad*, morto, mole, bobo, (sem|perd*) (a |de |da |o |os )?(forca|sensibilidade|movimentos?), ${CANNOT} (mexer|levantar|sentir|mover|erguer), ${NOT} (sinto|mexe|responde|obedece)(?! (dor|nada))`,
        of: SIDE,
        reach: 5,
      },
      {
        says: anyOf`ceg[oa], embac*, turva, ${NOT} (enxergo|vejo), (${CANNOT}|parei de|sem) enxergar`,
        of: anyOf`(um|1) (dos )?olhos?, olho (direito|esquerdo), de repente, do nada`,
        reach: 4,
      },
      {
        says: anyOf`${CANNOT} falar(?! (agora|com|sobre))`,
      },
      { says: anyOf`confusao mental, confus[oa] (de repente|do nada)` },
    ],
  },
};
